import { render, screen } from '@testing-library/react-native';
import { Steady } from './Steady';

test('it is a native view at rest and awake, so a dialog inside it is never detached', () => {
  render(<Steady orders={[{ id: 'o1', status: 'preparing' }]} />);
  expect(screen.root).not.toHaveStyle({ pointerEvents: 'box-only' });
  expect(screen.root).toHaveProp('collapsable', false);

  screen.rerender(<Steady orders={[{ id: 'o1', status: 'ready' }]} />);
  expect(screen.root).toHaveStyle({ pointerEvents: 'box-only' });
  expect(screen.root).toHaveProp('collapsable', false);
});
