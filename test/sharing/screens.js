import {act, screen} from '@testing-library/react-native';
import {openTab, pressButton, renderApp} from '../render_app';
import {waitForNextTask} from '../store';
import {createFakeLinks} from './services';

/** Lets requests to the in-memory server finish and render. */
function waitForRequests() {
  return act(waitForNextTask);
}

/** renderApp on a phone that is connected to `network`. */
export function renderPhone(network, {services, ...options} = {}) {
  return renderApp({
    ...options,
    services: {...network.createServices(), ...services},
  });
}

/** Launches the app on a new phone by opening `url`. */
export async function renderLink(network, url, options) {
  const context = await renderPhone(network, {
    ...options,
    services: {links: createFakeLinks(url)},
  });
  await waitForRequests();
  return context;
}

/** Shows the creator's screen of a garden that `drafts` have answered. */
export async function renderCreator(network, {drafts = [], ...fields} = {}) {
  let garden;
  const context = await renderPhone(network, {
    async prepareStore(store) {
      garden = await network.createGarden(fields, store);
      for (const draft of drafts) {
        await network.answerGarden(garden.url, draft);
      }
    },
  });
  await act(async () => context.services.links.emitUrl(garden.url));
  await waitForRequests();
  return {...context, ...garden};
}

export async function renderCreationForm(network, options) {
  const context = await renderPhone(network, options);
  await openTab(context.user, 'Shared');
  await pressButton(context.user, 'New shared garden');
  return context;
}

export function pressRole(user, role, name) {
  return user.press(screen.getByRole(role, {name}));
}
