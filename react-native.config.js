// On iOS, react-native-notify-kit would replace the notification delegate of expo-notifications.
module.exports = {
  dependencies: { 'react-native-notify-kit': { platforms: { ios: null } } },
};
