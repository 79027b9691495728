import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../app/platform/device';
import type {Unsubscribe} from '../../app/platform/subscription';
import {createEmitter} from '../../app/services/emitter';

export type PermissionStatuses = Record<PermissionName, PermissionStatus>;

/** The user's answer to the system prompt, or a function that asks for it. */
export type PromptAnswer =
  PermissionStatus | ((name: PermissionName) => Promise<PermissionStatus>);

export interface FakePermissions extends Permissions {
  /** One entry for each prompt that was shown. */
  promptedNames: PermissionName[];
  getStatuses(): PermissionStatuses;
  /** Simulates a change in the system settings. The app notices it on its next return to the foreground. */
  setStatus(name: PermissionName, status: PermissionStatus): void;
  setPromptAnswer(answer: PromptAnswer): void;
  getSettingsOpenCount(): number;
  /** Reports each status change and each call of `openSettings`. */
  subscribeToChanges(listener: () => void): Unsubscribe;
}

/** Permissions are `requestable` by default, and a prompt grants them. */
export function createFakePermissions(
  initialStatuses: Partial<PermissionStatuses> = {},
): FakePermissions {
  const changes = createEmitter();
  const promptedNames: PermissionName[] = [];
  let statuses: PermissionStatuses = {
    camera: 'requestable',
    location: 'requestable',
    notifications: 'requestable',
    ...initialStatuses,
  };
  let promptAnswer: PromptAnswer = 'granted';
  let settingsOpenCount = 0;

  function setStatus(name: PermissionName, status: PermissionStatus): void {
    statuses = {...statuses, [name]: status};
    changes.emit();
  }

  return {
    check: name => Promise.resolve(statuses[name]),
    async request(name) {
      if (statuses[name] !== 'requestable') return statuses[name];
      promptedNames.push(name);
      const status =
        typeof promptAnswer === 'function'
          ? await promptAnswer(name)
          : promptAnswer;
      setStatus(name, status);
      return status;
    },
    openSettings() {
      settingsOpenCount += 1;
      changes.emit();
      return Promise.resolve();
    },
    promptedNames,
    getStatuses: () => statuses,
    setStatus,
    setPromptAnswer(answer) {
      promptAnswer = answer;
    },
    getSettingsOpenCount: () => settingsOpenCount,
    subscribeToChanges: changes.subscribe,
  };
}
