import { screen } from '@testing-library/react-native';

import { pressControl } from '../../../dev/testing/controls';
import { renderApp } from '../../../dev/testing/render-app';
import { renderProjects } from '../../../dev/testing/render-projects';
import { dependencies, version } from '../../../package.json';
import { packages } from '../../../src/screens/about/licenses.json';

jest.useFakeTimers();

async function renderSettings() {
  const device = await renderProjects({}, {});
  await pressControl('button', 'Settings');
  return device;
}

it('shows the sample rates', async () => {
  await renderSettings();

  expect(screen.getByText('44.1 or 48 kHz')).toBeOnTheScreen();
});

it('keeps the appearance after a relaunch', async () => {
  const device = await renderSettings();
  await pressControl('radio', 'Light');
  await screen.unmountAsync();
  await renderApp(device.relaunch());

  await pressControl('button', 'Settings');

  expect(screen.getByRole('radio', { name: 'Light' })).toBeChecked();
});

describe('storage', () => {
  it("shows the size of the projects' files", async () => {
    const { disk } = await renderProjects({});
    disk.writeFile(disk.findFiles('source.')[0], 'x'.repeat(2_450_000));

    await pressControl('button', 'Settings');

    expect(await screen.findByText('2.5 MB')).toBeOnTheScreen();
  });

  it('says so if the size cannot be measured', async () => {
    const { faults } = await renderProjects({});
    faults.failWhen(() => true);

    await pressControl('button', 'Settings');

    expect(await screen.findByText("Couldn't measure")).toBeOnTheScreen();
  });

  it('uses no storage after all projects are deleted', async () => {
    await renderSettings();
    await pressControl('button', 'Delete all projects');

    await pressControl('button', 'Delete everything');

    expect(await screen.findByText('0 MB')).toBeOnTheScreen();
  });

  it('keeps the projects if their deletion is declined', async () => {
    const { disk } = await renderSettings();
    await pressControl('button', 'Delete all projects');

    await pressControl('button', 'Keep them');

    expect(disk.findFiles('source.')).toHaveLength(2);
  });

  it('reports a failed deletion', async () => {
    const { faults } = await renderSettings();
    faults.failWhen(({ isWrite }) => isWrite);
    await pressControl('button', 'Delete all projects');

    await pressControl('button', 'Delete everything');

    expect(await screen.findByText("Your phone's storage didn't respond.")).toBeOnTheScreen();
  });
});

describe('About', () => {
  async function renderAbout() {
    await renderApp();
    await pressControl('button', 'Settings');
    await pressControl('button', 'About');
  }

  it('shows the version in package.json', async () => {
    await renderAbout();

    expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
  });

  it('says that projects are excluded from cloud backup', async () => {
    await renderAbout();

    expect(screen.getByText(/left out of cloud backup/)).toBeOnTheScreen();
  });

  it("shows a library's license text", async () => {
    await renderAbout();
    await pressControl('button', 'Open-source licenses');

    await pressControl('button', '@babel/runtime');

    expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
  });

  it('has a license from generate:licenses for every dependency', () => {
    const names = packages.map(({ name }) => name);

    expect(Object.keys(dependencies).filter(name => !names.includes(name))).toEqual([]);
  });
});
