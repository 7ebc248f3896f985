import {Linking, Share} from 'react-native';

const pendingUrls = [];
let currentListener = null;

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
  /** Resolves to the URL that launched the app, or null. */
  getInitialUrl: () => Linking.getInitialURL(),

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
