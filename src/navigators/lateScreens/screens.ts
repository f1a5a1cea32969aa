// What Home and the timers can do without. In a browser these are one file: Expo would put what two
// late files share into a third, which the page loads at once.
export { LogEntryScreen } from '@/screens/logEntry/LogEntryScreen';
export { ProgressScreen } from '@/screens/progress/ProgressScreen';
export { RecipeScreen } from '@/screens/recipe/RecipeScreen';
export { RecipeListScreen } from '@/screens/recipeList/RecipeListScreen';
export { PrivacyScreen } from '@/screens/settings/PrivacyScreen';
export { SettingsScreen } from '@/screens/settings/SettingsScreen';
export { ShoppingScreen } from '@/screens/shopping/ShoppingScreen';
