import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_900Black } from '@expo-google-fonts/inter/900Black';
import Ionicons from '@expo/vector-icons/Ionicons';
import { fonts } from './theme';

export const fontAssets = {
  [fonts.medium]: Inter_500Medium,
  [fonts.bold]: Inter_700Bold,
  [fonts.black]: Inter_900Black,
  ...Ionicons.font,
};
