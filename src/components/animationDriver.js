// Paper asks for the native animation driver everywhere, and react-native-web, which has none, warns
// about it on every page. module-swaps.cjs gives its animations this answer instead.
export const shouldUseNativeDriver = () => false;
