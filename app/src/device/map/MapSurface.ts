import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { DrawnMap } from './DrawnMap';
import { PhoneMap } from './PhoneMap';

// Android's map view crashes in a build that has no key.
const hasOwnMap = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;

export const MapSurface = hasOwnMap ? PhoneMap : DrawnMap;
