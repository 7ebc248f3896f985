import {Linking, Share} from 'react-native';

export const links = {
  /** Resolves to the URL that launched the app, or null. */
  getInitialUrl: () => Linking.getInitialURL(),

  /** Calls `listener(url)` for each later link; returns its unsubscriber. */
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({url}) =>
      listener(url),
    );
    return () => subscription.remove();
  },

  // Android's share sheet ignores the `url` field.
  shareUrl: url => Share.share({message: url}),
};
