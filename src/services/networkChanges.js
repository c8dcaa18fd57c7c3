import NetInfo from '@react-native-community/netinfo';

// Only our own server's answer counts, so NetInfo must not probe a third party.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function onNetworkChange(listener) {
  return NetInfo.addEventListener(() => listener());
}
