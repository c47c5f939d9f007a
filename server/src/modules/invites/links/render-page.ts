import escapeHtml from 'escape-html';

import type { Config } from '../../../config.ts';

export interface LinkPage {
  status: number;
  eyebrow?: string;
  title: string;
  lines: string[];
  /** The deep link path that continues in the app. A link that is not valid has none. */
  appPath?: string;
}

// The colours repeat the app's tokens, because the two packages share no source.
const STYLE = `
  :root { color-scheme: light dark; --primary: #0b7a6e; --on-primary: #fff; --background: #fff;
    --surface: #f4f4f4; --border: #ddd; --foreground: #222; --muted: #6a6a6a; --sky: #ffb997 }
  @media (prefers-color-scheme: dark) {
    :root { --primary: #4fd1bf; --on-primary: #06302b; --background: #111413; --surface: #242928;
      --border: #3b4240; --foreground: #f1f3f2; --muted: #a3aba8; --sky: #2b3a5e }
  }
  * { box-sizing: border-box; margin: 0 }
  body { max-width: 480px; margin: auto; background: var(--background); color: var(--foreground);
    font: 16px/1.4 Inter, system-ui, sans-serif; overflow-wrap: anywhere }
  svg { display: block; background: linear-gradient(var(--sky), #ffd9b8) }
  main { position: relative; display: grid; gap: 6px; margin-top: -24px; padding: 24px 16px;
    border-radius: 24px 24px 0 0; background: var(--background) }
  h1 { font-size: 26px; line-height: 1.2; letter-spacing: -0.4px }
  h2 { font-size: 17px }
  p, ol { color: var(--muted) }
  ol { padding-left: 22px; line-height: 1.7 }
  section { display: grid; gap: 8px; margin-top: 14px; padding: 16px; border-radius: 16px;
    background: var(--surface) }
  a { padding: 14px; border: 1px solid var(--border); border-radius: 12px; color: inherit;
    background: var(--background); font-weight: 600; text-align: center; text-decoration: none }
  .eyebrow { color: var(--primary); font-weight: 600 }
  .primary { margin-top: 16px; border: 0; background: var(--primary); color: var(--on-primary) }`;

const COVER = `<svg viewBox="0 0 390 200" aria-hidden="true">
  <circle cx="276" cy="62" r="26" fill="#fffaf2"/>
  <path d="M0 122 58 76l34 26 56-62 66 72 44-26 40 24 46-40 46 44v86H0z" fill="#8fa8bd"/>
  <path d="m148 40 20 22-11-3-8 10-9-10-11 2z" fill="#fff"/>
  <path d="m0 146 62-26 70 24 72-22 84 26 56-20 46 14v58H0z" fill="#3f8f87"/>
  <path d="M0 166q100-22 196-4t194-6v44H0z" fill="#17665e"/>
  <path d="m10 180 16-52 16 52zm30 0 12-38 12 38zm286 0 12-38 12 38zm22 0 16-52 16 52z" fill="#0b423d"/>
</svg>`;

function renderStoreLink(url: string | undefined, label: string): string {
  return url ? `<a href="${escapeHtml(url)}">${label}</a>` : '';
}

function renderActions(appPath: string, config: Config): string {
  return `<a class="primary" href="wayfolk:/${escapeHtml(appPath)}">Open in Wayfolk</a>
<section>
<h2>New to Wayfolk?</h2>
<ol>
<li>Install the app on your phone.</li>
<li>Open this link again.</li>
<li>Sign in and join your group.</li>
</ol>
${renderStoreLink(config.APP_STORE_URL, 'Get it for iPhone')}
${renderStoreLink(config.PLAY_STORE_URL, 'Get it for Android')}
</section>`;
}

/** Every field of `page` is plain text, and is escaped here. */
export function renderLinkPage(
  { eyebrow = 'Wayfolk', title, lines, appPath }: LinkPage,
  config: Config,
): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<meta property="og:site_name" content="Wayfolk">
<meta property="og:title" content="${escapeHtml(title)}">
<meta property="og:description" content="${escapeHtml(lines.join(' · '))}">
<title>${escapeHtml(title)} · Wayfolk</title>
<style>${STYLE}</style>
</head>
<body>
${COVER}
<main>
<p class="eyebrow">${escapeHtml(eyebrow)}</p>
<h1>${escapeHtml(title)}</h1>
${lines.map((line) => `<p>${escapeHtml(line)}</p>`).join('\n')}
${appPath ? renderActions(appPath, config) : ''}
</main>
</body>
</html>`;
}
