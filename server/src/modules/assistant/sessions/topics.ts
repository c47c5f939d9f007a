import { buildGlobalPattern, joinWords } from '../parsing/patterns.ts';

interface Topic {
  keywords: RegExp;
  /** In teaching order. */
  modules: string[];
}

const TOPICS: Topic[] = [
  {
    keywords: /photo|camera/i,
    modules: [
      'Getting to know your camera',
      'Exposure',
      'Composition',
      'Working with light',
      'Portraits',
      'Shooting on location',
      'Selecting and editing',
      'Building a photo series',
    ],
  },
  {
    keywords: /pottery|ceramic|clay/i,
    modules: [
      'Preparing clay',
      'Pinch pots and coils',
      'Slab building',
      'Centring on the wheel',
      'Throwing bowls',
      'Trimming and handles',
      'Surface decoration',
      'Glazing',
    ],
  },
  {
    keywords: /\b(ai|ml|data|machine learning|analytics|statistics)\b/i,
    modules: [
      'Framing the question',
      'Preparing data',
      'Exploring and charting',
      'A first model',
      'Evaluating results',
      'Limits and bias',
      'Putting it to work',
      'Presenting findings',
    ],
  },
  {
    keywords:
      /\b(cod(e|ing)|programming|software|python|(java|type)script|java|react|rust|web|sql|kubernetes)\b/i,
    modules: [
      'Setting up the tools',
      'Core concepts',
      'Structuring a project',
      'Working with data',
      'Debugging',
      'Testing',
      'Building a small project',
      'Shipping it',
    ],
  },
  {
    keywords: /bak(e|ing)|bread|sourdough|pastry/i,
    modules: [
      'Flour and ingredients',
      'Mixing and kneading',
      'Proving',
      'Shaping',
      'Working the oven',
      'Finishing and tasting',
    ],
  },
  {
    keywords: /cook|cuisine|pasta|sushi/i,
    modules: [
      'Ingredients and kit',
      'Knife skills',
      'Stocks and sauces',
      'Heat and timing',
      'Seasoning',
      'Cooking a full menu',
      'Plating and tasting',
    ],
  },
  {
    keywords: /yoga|meditat|mindful|pilates/i,
    modules: [
      'Breath and posture',
      'Foundations of the practice',
      'Balance and focus',
      'Flowing sequences',
      'Deep relaxation',
      'Building a home practice',
    ],
  },
  {
    keywords: /writ|poetry|storytelling/i,
    modules: [
      'Finding ideas',
      'Voice',
      'Character',
      'Structure',
      'Scene and dialogue',
      'Revising',
      'Reading aloud',
    ],
  },
  {
    keywords: /paint|draw|sketch|watercolou?r|\bart\b/i,
    modules: [
      'Materials and marks',
      'Shape and proportion',
      'Light and shade',
      'Colour',
      'Composition',
      'Working from life',
      'A finished piece',
    ],
  },
  {
    keywords: /design|\bux\b|\bui\b/i,
    modules: [
      'Understanding users',
      'Defining the problem',
      'Sketching ideas',
      'Prototyping',
      'Testing with users',
      'Refining and presenting',
    ],
  },
  {
    keywords: /music|guitar|piano|\bsinging|drum|choir/i,
    modules: [
      'Warm-up and technique',
      'Rhythm',
      'Melody and harmony',
      'Learning a piece',
      'Playing together',
      'Performing',
    ],
  },
  {
    keywords: /danc|salsa|tango|bachata/i,
    modules: [
      'Posture and rhythm',
      'Basic steps',
      'Turns',
      'Leading and following',
      'Combinations',
      'A full routine',
    ],
  },
  {
    keywords: /start-?up|business|marketing|entrepreneur|product|sales/i,
    modules: [
      'Customers and their problems',
      'The offer',
      'Market and competitors',
      'Pricing and numbers',
      'Reaching customers',
      'The pitch',
    ],
  },
  {
    keywords: /leader|manage|team|agile|scrum/i,
    modules: [
      'Goals and roles',
      'Listening',
      'Giving feedback',
      'Making decisions',
      'Handling conflict',
      'An action plan',
    ],
  },
  {
    keywords: /speaking|presentation|improv\b|acting|theatre/i,
    modules: [
      'Voice and breath',
      'Presence',
      'Shaping a story',
      'Thinking on your feet',
      'Handling nerves',
      'Taking the stage',
    ],
  },
  {
    keywords: /first aid|\bcpr\b/i,
    modules: [
      'Assessing the scene',
      'CPR and defibrillators',
      'Choking',
      'Bleeding and burns',
      'Fractures and sprains',
      'Emergency scenarios',
    ],
  },
  {
    keywords: /wood|carpentry|joinery/i,
    modules: [
      'Tools and safety',
      'Measuring and marking',
      'Sawing and planing',
      'Joints',
      'Assembly',
      'Sanding and finishing',
    ],
  },
  {
    keywords: /language|spanish|french|german|italian|english|japanese/i,
    modules: [
      'Sounds and greetings',
      'Talking about yourself',
      'Numbers and time',
      'Food and shopping',
      'Getting around',
      'Holding a conversation',
    ],
  },
];

const FORMAT_WORD = joinWords(`
  work-shop, work-shops, course, class, classes, masterclass, masterclasses, seminar, training,
  boot-camp, lesson, lessons, tutorial, conference, summit, symposium, convention, congress,
  series, intro to, introduction to, beginner, beginners, beginner's, beginners', advanced, annual,
  weekend, our, my, on, about`);
const FORMAT_WORD_PATTERN = buildGlobalPattern`\b(?:${FORMAT_WORD}|for .*)\b`;

/** Returns "beekeeping" for "beekeeping workshop for beginners". */
export function extractTopicName(subject: string): string {
  return subject.replace(FORMAT_WORD_PATTERN, '').replace(/\s+/g, ' ').trim();
}

export function listModules(subject: string): string[] {
  const topicName = extractTopicName(subject);
  return (
    TOPICS.find(({ keywords }) => keywords.test(topicName))?.modules ?? [
      topicName ? `Getting started with ${topicName}` : 'Getting started',
      'Core techniques',
      'Worked examples',
      'Common mistakes',
      'Going further',
      topicName ? `Your own ${topicName} project` : 'Your own project',
    ]
  );
}
