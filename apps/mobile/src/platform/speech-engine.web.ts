export { speak, stop } from 'expo-speech';
