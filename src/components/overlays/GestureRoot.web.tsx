// ─── Overlay: browsers need no gesture root, so its library loads later ──────

export { View as GestureRoot } from 'react-native';
