import {fireEvent, screen} from '@testing-library/react-native';
import {ScrollView} from 'react-native';
import {ChipTabs} from '../../src/components/ChipTabs';
import {renderComponent} from '../support/renderComponent';

jest.mock('../../src/utils/useReducedMotion', () => ({
  useReducedMotion: () => false,
}));

const options = ['First', 'Last'].map(label => ({label, value: label}));

function createTabs(value: string) {
  return (
    <ChipTabs
      label="Tabs"
      options={options}
      value={value}
      onChange={jest.fn()}
    />
  );
}

it('scrolls the selected tab to the centre', () => {
  renderComponent(createTabs('First'));
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  fireEvent(scrollView, 'layout', {nativeEvent: {layout: {width: 320}}});
  fireEvent(screen.getByText('Last'), 'layout', {
    nativeEvent: {layout: {x: 400, width: 80}},
  });

  screen.rerender(createTabs('Last'));

  expect(scrollView.instance.scrollTo).toHaveBeenLastCalledWith({
    x: 280,
    animated: true,
  });
});
