import { render, screen } from '@testing-library/react-native';

import { ListCell } from '../ListCell';

function renderCell(onLayout) {
  render(<ListCell onLayout={onLayout} />);
  return { emitLayoutEvent: screen.root.props.onLayout };
}

it('delivers a late layout event to the handler of the recycled cell', () => {
  const currentHandler = jest.fn();
  const { emitLayoutEvent } = renderCell(jest.fn());
  screen.rerender(<ListCell onLayout={currentHandler} />);

  emitLayoutEvent();

  expect(currentHandler).toHaveBeenCalledTimes(1);
});

it('drops a layout event that arrives after unmounting', () => {
  const onLayout = jest.fn();
  const { emitLayoutEvent } = renderCell(onLayout);
  screen.unmount();

  emitLayoutEvent();

  expect(onLayout).not.toHaveBeenCalled();
});
