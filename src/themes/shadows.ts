import {StyleSheet} from 'react-native';

export const shadows = StyleSheet.create({
  floating: {boxShadow: '0 6px 18px rgba(11, 18, 32, 0.16)'},
  thumb: {boxShadow: '0 1px 5px rgba(11, 18, 32, 0.4)'},
});
