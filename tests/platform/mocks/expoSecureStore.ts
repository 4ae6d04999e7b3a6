export const storedItems = new Map();

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 'AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY';
export const getItemAsync = jest.fn(async (key) => storedItems.get(key) ?? null);
export const deleteItemAsync = jest.fn(async (key) => void storedItems.delete(key));

export const setItemAsync = jest.fn(async (key, value) => {
  // expo-secure-store applies the same rule.
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid SecureStore key: ${key}`);
  storedItems.set(key, value);
});
