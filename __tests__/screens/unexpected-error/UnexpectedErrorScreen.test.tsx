import { screen } from '@testing-library/react-native';

import { pressControl } from '../../../dev/testing/controls';
import { openProject } from '../../../dev/testing/render-editor';
import { renderProjects } from '../../../dev/testing/render-projects';

jest.useFakeTimers();

it('leads back to the intact project list after a render error', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const device = await renderProjects({});
  device.GradientView = () => {
    throw new Error('GradientView failed to render');
  };
  await openProject();
  await screen.findByText('Something went wrong.');

  await pressControl('button', 'Back to Projects');

  expect(screen.getByRole('button', { name: /^Take · Audio/ })).toBeOnTheScreen();
});
