import {Linking, Platform, Share} from 'react-native';

const pendingUrls = [];
let currentListener = null;
let isInitialUrlConsumed = false;

// If iOS has started the app in the background, a link is not the initial URL:
// it arrives as an event, before any screen has mounted to subscribe.
Linking.addEventListener('url', ({url}) => {
  if (currentListener) {
    currentListener(url);
  } else {
    pendingUrls.push(url);
  }
});

export const links = {
  /** Resolves to the URL that launched the app, once, and otherwise to null. */
  async getInitialUrl() {
    if (isInitialUrlConsumed) {
      return null;
    }
    isInitialUrlConsumed = true;
    return Linking.getInitialURL();
  },

  /** Makes `listener(url)` the one receiver of links; returns its unsubscriber. */
  subscribe(listener) {
    currentListener = listener;
    pendingUrls.splice(0).forEach(url => listener(url));
    return () => {
      currentListener = null;
    };
  },

  // Android's share sheet ignores the `url` field.
  shareUrl: url => Share.share({message: url}),
};

/** Android has one initial URL per activity; iOS has one per process. */
export function resetInitialUrl() {
  if (Platform.OS === 'android') {
    isInitialUrlConsumed = false;
  }
}
