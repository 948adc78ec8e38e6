import { AppState } from 'react-native';

// React Native's Jest mock of AppState emits no events. These functions make it emit them.
let subscriptions = [];

export function resetAppState() {
  subscriptions = [];
  AppState.currentState = 'active';
  AppState.addEventListener = (eventName, listener) => {
    const subscription = { eventName, listener };
    subscriptions.push(subscription);
    return {
      remove: () => (subscriptions = subscriptions.filter((other) => other !== subscription)),
    };
  };
}

export function emitAppStateEvent(eventName) {
  for (const subscription of subscriptions) {
    if (subscription.eventName === eventName) subscription.listener(AppState.currentState);
  }
}

export function setAppState(state) {
  AppState.currentState = state;
  emitAppStateEvent('change');
}
