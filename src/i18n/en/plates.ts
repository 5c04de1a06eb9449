export const plates = { inventoryTitle: 'Your plates' };
