export const progress = { title: 'Progress', renameTitle: 'Rename' };
