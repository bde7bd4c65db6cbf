import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { DrugName } from '@/ui/dose/drug-name';
import { AppText } from '@/ui/primitives/app-text';
import { SearchField } from '@/ui/primitives/search-field';

beforeAll(() => Dimensions.set({ window: { width: 320, height: 640, scale: 2, fontScale: 2 } }));

describe('AppText', () => {
  test('can wrap after the slash of a combination', async () => {
    await render(<AppText>Levodopa/carbidopa</AppText>);

    expect(screen.getByText('Levodopa/\u200bcarbidopa')).toBeOnTheScreen();
  });

  test('adds no line break to a strength', async () => {
    await render(<AppText>Insulin 100 units/mL</AppText>);

    expect(screen.getByText('Insulin 100 units/mL')).toBeOnTheScreen();
  });
});

test('DrugName enlarges a long word only as far as it fits', async () => {
  await render(<DrugName name="Hydrochlorothiazide" />);

  expect(screen.getByText('Hydrochlorothiazide').props.maxFontSizeMultiplier).toBeCloseTo(1.225);
});

test('SearchField shortens its placeholder and keeps its label', async () => {
  await render(<SearchField label="Search name or care number" value="" onChangeText={() => {}} />);

  expect(screen.getByLabelText('Search name or care number')).toHaveProp('placeholder', 'Search');
});
