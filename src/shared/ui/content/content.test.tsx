import { screen, within } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Dimensions } from 'react-native';

import { renderComponent } from '@test/support/render-component';

import { getDevice } from '../../device';
import { Text } from '../primitives/Text';
import { FontScaleLimit } from '../theme/font-scale';
import { Avatar } from './Avatar';
import { AvatarStack } from './AvatarStack';
import { CountBadge } from './CountBadge';
import { ListRow } from './ListRow';

jest.mock('../../api/send-request', () => ({
  getAuthorizationHeaders: () => ({ Authorization: 'Bearer token-1' }),
}));

function listTexts() {
  return screen
    .getAllByText(/./, { includeHiddenElements: true })
    .map((text) => text.children.join(''));
}

describe('Avatar', () => {
  it.each([
    [' émile', 'É'],
    ['🦊 Fox', '🦊'],
  ])('shows the initial of "%s"', (displayName, expectedInitial) => {
    renderComponent(<Avatar displayName={displayName} />);

    expect(listTexts()).toEqual([expectedInitial]);
  });

  it('requests a path from the API with the session token', () => {
    renderComponent(<Avatar displayName="Mira" avatarUrl="/media/key-1" />);

    expect(screen.UNSAFE_getByType(Image).props.source).toEqual({
      uri: `${getDevice().apiUrl}/media/key-1`,
      headers: { Authorization: 'Bearer token-1' },
    });
  });

  it('sends no session token with an absolute URI', () => {
    renderComponent(<Avatar displayName="Mira" avatarUrl="file:///photo.jpg" />);

    expect(screen.UNSAFE_getByType(Image).props.source).toEqual({ uri: 'file:///photo.jpg' });
  });
});

it('AvatarStack counts the people that it does not show', () => {
  const people = ['Mira', 'Jonas', 'Priya', 'Leo'].map((displayName) => ({ displayName }));

  renderComponent(<AvatarStack people={people} totalCount={40} />);

  expect(listTexts()).toEqual(['M', 'J', 'P', '+37']);
});

it('CountBadge caps the count at 99', () => {
  renderComponent(<CountBadge count={100} />);

  expect(listTexts()).toEqual(['99+']);
});

describe('large text', () => {
  afterEach(() => Dimensions.get.mockRestore?.());

  function getEnclosingView(element) {
    return element.type === 'View' ? element : getEnclosingView(element.parent);
  }

  it.each([
    [1, ['Fuel']],
    [2, ['Fuel', '€72.00']],
  ])(
    "at font scale %d and width 320, a ListRow's text column holds %j",
    (fontScale, expectedTexts) => {
      jest
        .spyOn(Dimensions, 'get')
        .mockReturnValue({ width: 320, height: 693, scale: 2, fontScale });

      renderComponent(<ListRow title="Fuel" detail={<Text>€72.00</Text>} />);

      const texts = within(getEnclosingView(screen.getByText('Fuel'))).getAllByText(/./);
      expect(texts.map((text) => text.children.join(''))).toEqual(expectedTexts);
    },
  );

  it.each([
    ['body', 1.4],
    ['micro', 1.2],
  ])('FontScaleLimit caps %s text at %d', (variant, expectedScale) => {
    renderComponent(
      <FontScaleLimit>
        <Text variant={variant}>Fuel</Text>
      </FontScaleLimit>,
    );

    expect(screen.getByText('Fuel')).toHaveProp('maxFontSizeMultiplier', expectedScale);
  });
});
