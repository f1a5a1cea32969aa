/** The app's palette, as far as the lock screen shows it. */
export const colors = {
  card: '#F8F2EA',
  text: '#1E130E',
  secondaryText: '#5C4636',
  primary: '#6B3F22',
  onPrimary: '#F4ECE3',
  yolk: '#F5A524',
};
