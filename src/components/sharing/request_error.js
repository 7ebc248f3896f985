import {InlineBanner} from '../controls/banner';

/** Shows `message`, if there is one, beside the button whose request failed. */
export function RequestError({message}) {
  return message ? <InlineBanner isError message={message} /> : null;
}
