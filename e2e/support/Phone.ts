import type {FileChooser, Page} from '@playwright/test';
import type {Clock} from '@townbell/domain/time/clock';

import type {
  RootStackParamList,
  TabParamList,
} from '../../app/navigation/routes';
import type {PermissionName, PermissionStatus} from '../../app/platform/device';
import type {PhoneState} from '../../dev/preview/phone/createPhoneController';
import {
  type PhoneSettings,
  type PhoneSettingsPatch,
  SETTINGS_STORAGE_KEY,
} from '../../dev/preview/phone/phoneSettings';
import {PhoneNetwork} from './PhoneNetwork';
import type {Town} from './Town';
import {waitUntilIdle} from './waitUntilIdle';

export interface OpenOptions extends PhoneSettingsPatch {
  /** Session tokens that are in the keychain at launch. */
  staffToken?: string;
  businessToken?: string;
  /** Required by `advanceTime`. */
  hasFakeTimers?: boolean;
}

type NavigationArguments<
  ParamList,
  Name extends keyof ParamList,
> = undefined extends ParamList[Name]
  ? [name: Name, params?: ParamList[Name]]
  : [name: Name, params: ParamList[Name]];

/** One simulated phone. Each action resolves once the app is idle again. */
export class Phone {
  readonly network: PhoneNetwork;

  constructor(
    readonly page: Page,
    private readonly town: Pick<Town, 'municipality'> & {clock: Clock},
    private readonly urls: {pageUrl: string; apiUrl: string},
  ) {
    this.network = new PhoneNetwork(page, urls.apiUrl);
  }

  /** Launches a fresh installation: online, in the town centre, with the clock stopped at the town's time. */
  async open({
    staffToken,
    businessToken,
    hasFakeTimers,
    ...patch
  }: OpenOptions = {}) {
    const {page, urls} = this;
    const settings: PhoneSettingsPatch = {
      stoppedAt: this.town.clock.getNow().toISOString(),
      position: this.town.municipality.center,
      ...patch,
    };
    if (hasFakeTimers) await page.clock.install();
    await page.addInitScript(
      ({key, ...initialState}) => {
        if (window !== top || localStorage.getItem(key)) return;
        localStorage.setItem(key, JSON.stringify(initialState.settings));
        window.initialSecrets = initialState.secrets;
      },
      {
        key: SETTINGS_STORAGE_KEY,
        settings,
        secrets: {staffToken, businessToken},
      },
    );
    await page.goto(`${urls.pageUrl}/phone.html?apiUrl=${urls.apiUrl}`);
    await this.waitUntilLaunched();
  }

  /** Ends the app's process and launches it again. Stored data and settings remain. */
  async restart() {
    await this.page.evaluate(() => window.phone.flushDisk());
    await this.page.reload();
    await this.waitUntilLaunched();
  }

  waitUntilIdle() {
    return waitUntilIdle(this.page, this.network);
  }

  async navigate<Name extends keyof RootStackParamList>(
    ...[name, params]: NavigationArguments<RootStackParamList, Name>
  ) {
    await this.dispatchNavigation({name, params});
  }

  /** Closes the screens above the tabs and selects one. */
  async openTab<Name extends keyof TabParamList>(
    ...[screen, params]: NavigationArguments<TabParamList, Name>
  ) {
    await this.dispatchNavigation({
      name: 'Tabs',
      params: {screen, params},
      pop: true,
    });
  }

  /** Acts as Android's Back button and iOS's back gesture do on the navigator. */
  async goBack() {
    await this.runAction(() => window.phone.navigationRef.goBack());
  }

  async updateSettings(patch: PhoneSettingsPatch) {
    await this.page.evaluate(
      value => window.phone.updateSettings(value),
      patch,
    );
    await this.waitUntilIdle();
  }

  goOffline() {
    return this.updateSettings({isConnected: false});
  }

  goOnline() {
    return this.updateSettings({isConnected: true});
  }

  /** Sets the phone's clock, but not the town's, and resumes the app so that it reads the new time. */
  setClock(now: Date | string) {
    return this.updateSettings({stoppedAt: new Date(now).toISOString()});
  }

  /** Advances the phone's clock and fires the timers that become due, without resuming the app. */
  async advanceTime(durationMs: number) {
    await this.page.evaluate(
      value => window.phone.advanceClock(value),
      durationMs,
    );
    await this.page.clock.fastForward(durationMs);
    await this.waitUntilIdle();
  }

  setPosition(position: PhoneSettings['position']) {
    return this.updateSettings({position});
  }

  setHeading(headingDeg: number, pitchDeg = 0) {
    return this.updateSettings({headingDeg, pitchDeg});
  }

  setPermission(name: PermissionName, status: PermissionStatus) {
    return this.updateSettings({permissions: {[name]: status}});
  }

  /** Moves the app to the background. */
  lock() {
    return this.runAction(() =>
      window.phone.platform.lifecycle.setForeground(false),
    );
  }

  unlock() {
    return this.runAction(() =>
      window.phone.platform.lifecycle.setForeground(true),
    );
  }

  /** Moves the app to the background and back, which starts a sync. */
  sync() {
    return this.runAction(() => window.phone.resumeApp());
  }

  runBackgroundTask() {
    return this.runAction(() => window.phone.runBackgroundTask());
  }

  /** Returns the settings, notifications, opened links, calendar entries and how often the system settings opened. */
  getState(): Promise<PhoneState> {
    return this.page.evaluate(() => window.phone.getState());
  }

  async getNotifications() {
    return (await this.getState()).notifications.displayed;
  }

  /** Waits for a displayed notification whose title or body contains `text`, and taps it. */
  async tapNotification(text: string) {
    const idHandle = await this.page.waitForFunction(
      value =>
        window.phone
          .getState()
          .notifications.displayed.find(({title, body}) =>
            `${title}\n${body}`.includes(value),
          )?.id,
      text,
    );
    await idHandle.evaluate(id => window.phone.tapNotification(String(id)));
    await this.waitUntilIdle();
  }

  /** Sets what the user selects in the next photo or document picker. An empty list cancels it. */
  selectFiles(files: Parameters<FileChooser['setFiles']>[0]) {
    this.page.once('filechooser', chooser => chooser.setFiles(files));
  }

  private async runAction(runInPage: () => unknown) {
    await this.page.evaluate(runInPage);
    await this.waitUntilIdle();
  }

  private async dispatchNavigation(payload: {
    name: string;
    params?: object;
    pop?: boolean;
  }) {
    const routeNames = await this.page.evaluate(
      () => window.phone.navigationRef.getRootState()?.routeNames,
    );
    if (!routeNames?.includes(payload.name))
      throw new Error(
        `The navigator has no screen with name (${payload.name})`,
      );
    await this.page.evaluate(
      value =>
        window.phone.navigationRef.dispatch({type: 'NAVIGATE', payload: value}),
      payload,
    );
    await this.waitUntilIdle();
  }

  private async waitUntilLaunched() {
    await this.page.waitForFunction(
      () =>
        'phone' in window &&
        !window.phone.platform.lifecycle.isSplashScreenVisible(),
    );
    await this.waitUntilIdle();
  }
}
