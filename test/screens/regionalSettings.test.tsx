import { waitFor } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { AppState } from 'react-native';

import { watchRegionalSettings } from '@/app/watchRegionalSettings';
import { i18n } from '@/i18n/i18n';

import { enterText, findHeading, pressButton } from './support/actions';
import { launch } from './support/phone';
import { regionalSettings } from './support/regionalSettings';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

test('French uses the singular for zero, although Hermes has no plural rules', () => {
  expect(i18n.t('common.members', { lng: 'fr', count: 0 })).toMatch(/^0\smembre$/);
});

describe('on returning to the foreground', () => {
  let setAppState;

  beforeEach(async () => {
    jest.mocked(reloadAppAsync).mockClear();
    regionalSettings.calendar.timeZone = 'Europe/Paris';
    watchRegionalSettings();
    [, setAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;
    await launch();
    await findHeading('Quorate');
  });

  test('unchanged settings cause no reload', () => {
    setAppState('active');
    expect(reloadAppAsync).not.toHaveBeenCalled();
  });

  test('a new time zone reloads the app', () => {
    regionalSettings.calendar.timeZone = 'America/Martinique';
    setAppState('active');
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });

  test('the reload waits until an open form is closed', async () => {
    await pressButton('Create a project');
    await enterText('Project name', 'Town Council');
    regionalSettings.calendar.timeZone = 'America/Martinique';
    setAppState('active');
    expect(reloadAppAsync).not.toHaveBeenCalled();

    await pressButton('Back');
    await pressButton('Discard');

    await waitFor(() => expect(reloadAppAsync).toHaveBeenCalledTimes(1));
  });
});
