import {useEffect, useState} from 'react';
import {useServices} from '../../stores/context';

/** Resolves a stored `photoUri`. `uri` is null while loading or if missing. */
export function usePhotoSource(photoUri) {
  const {photos} = useServices();
  const [result, setResult] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    if (photoUri) {
      photos
        .resolveUri(photoUri)
        .catch(() => null)
        .then(uri => isCurrent && setResult({photoUri, uri}));
    }
    return () => {
      isCurrent = false;
    };
  }, [photos, photoUri]);

  return result && result.photoUri === photoUri
    ? {uri: result.uri, isMissing: result.uri === null}
    : {uri: null, isMissing: false};
}
