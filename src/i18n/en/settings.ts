export const settingsStrings = {
  settings: {
    title: 'Settings',
    general: 'General',
    language: 'Language',
    defaultMode: 'Default mode',
    theme: 'Theme',
    themes: { system: 'System', light: 'Light', dark: 'Dark' },
    data: 'Data',
    privacy: 'Everything is stored only on this device',
    deleteAll: 'Delete all data',
    deleteAllMessage:
      'This deletes every team, player, lineup, board and game on this device, and can’t be undone. Only your purchases are kept.',
    typeToConfirm: 'Type DELETE to confirm',
    version: 'Stickside {{version}}',
  },
  purchases: {
    title: 'Purchases',
    products: {
      remove_ads: { name: 'Remove ads', description: 'One-time purchase' },
      premium: { name: 'Premium', description: 'Unlimited boards and custom formations' },
    },
    owned: 'Owned',
    restore: 'Restore purchases',
    restored: 'Purchases restored',
    nothingToRestore: 'There are no purchases to restore',
    results: {
      purchased: 'Purchased. Thank you!',
      cancelled: 'Purchase cancelled',
      failed: 'That didn’t go through. Try again later.',
      unavailable: 'The store isn’t available right now',
    },
    limitReached: {
      boards: 'You’ve saved your {{limit}} free boards',
      formations: 'You’ve saved your {{limit}} free formations',
    },
    limitWithPremium:
      'Your work is still on screen. Premium gives unlimited boards and custom formations, or you can replace a saved one.',
    limitWithoutPremium: 'Your work is still on screen. To save it, replace a saved one.',
    getPremium: 'Get Premium',
    replaceSaved: 'Replace a saved one',
    replaceNamed: 'Replace “{{name}}”?',
    replaceMessage: 'It is deleted, and your new work is saved in its place.',
  },
};
