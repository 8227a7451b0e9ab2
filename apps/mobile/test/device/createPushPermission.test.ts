import { createPushPermission } from '../../src/device/native/createPushPermission';

function createTestSystem({ isPromptAccepted }) {
  const items = new Map();
  const system = {
    isEnabled: false,
    storage: {
      getItem: async (key) => items.get(key) ?? null,
      setItem: async (key, value) => void items.set(key, value),
    },
    areNotificationsEnabled: async () => system.isEnabled,
    showSystemPrompt: async () => {
      system.isEnabled = isPromptAccepted;
    },
  };
  return system;
}

it('is undetermined until the prompt is accepted', async () => {
  const permission = createPushPermission(createTestSystem({ isPromptAccepted: true }));
  expect(await permission.getPermissionStatus()).toBe('undetermined');
  expect(await permission.requestPermission()).toBe('granted');
});

it('stays denied after a restart, until notifications are enabled in the settings', async () => {
  const system = createTestSystem({ isPromptAccepted: false });
  expect(await createPushPermission(system).requestPermission()).toBe('denied');

  const restartedPermission = createPushPermission(system);
  expect(await restartedPermission.getPermissionStatus()).toBe('denied');
  system.isEnabled = true;
  expect(await restartedPermission.getPermissionStatus()).toBe('granted');
});
