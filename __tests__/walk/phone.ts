// The walk under a phone preset. The other walk's actions need a browser, so this one has its own few, with what only
// a phone does: it goes to the background, where timers stop and transfers are cut.
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { goToBackground, setAppState } from '../support/app-state';
import { seededRandom } from './random';

/** The phone's connection. Each request awaits `pass`. */
export function phoneLine() {
  let stalled = null;
  return {
    pass: async () => stalled && new Promise((_resolve, reject) => stalled.push(reject)),
    /** Stalls what `work` requests, and cuts that during a stay in the background. */
    async interrupt(work) {
      const requests = (stalled = []);
      await work();
      await waitFor(() => expect(requests).not.toEqual([]));
      await goToBackground();
      stalled = null;
      requests.forEach((reject) => reject(new Error('The network connection was lost.')));
      await setAppState('active');
    },
  };
}

const press = async (label) => fireEvent.press((await screen.findAllByLabelText(label)).at(-1));
const see = (text, times) => waitFor(() => expect(screen.queryAllByText(text).length).toBe(times));

export async function takePhoneWalk(line, seed, steps) {
  const random = seededRandom(seed);
  const model = { tab: null, opened: null, pages: 0, saved: 0, jobs: 0 };
  const story = [`Seed ${seed}:`];
  const newAddress = () => `https://orchard.test/page-${++model.pages}`;
  const maybeInterrupted = (work) =>
    random.chance(0.5) ? (story.push('  interrupted'), line.interrupt(work)) : work();

  async function goTo(tab) {
    if (model.opened) await press('Back');
    await press(tab);
    Object.assign(model, { tab, opened: null });
  }

  const actions = {
    async extract() {
      await goTo('Extract');
      model.opened = { address: newAddress(), isSaved: false };
      fireEvent.changeText(await screen.findByLabelText('Web address'), model.opened.address);
      await maybeInterrupted(() => fireEvent(screen.getByLabelText('Web address'), 'submitEditing'));
    },
    async save() {
      if (model.opened?.isSaved !== false) await actions.extract().then(check);
      await press('Save to Library');
      model.opened.isSaved = true;
      model.saved++;
    },
    async 'run a batch'() {
      await goTo('Batch');
      const box = await screen.findByLabelText('Web addresses, one per line');
      fireEvent.changeText(box, newAddress());
      await press('Add');
      await see('Queued', 1);
      await maybeInterrupted(() => press('Start'));
      model.jobs++;
    },
    'switch tabs': () => goTo(random.pick(['Batch', 'Library', 'Library'])),
    'visit another app': () => goToBackground().then(() => setAppState('active')),
  };

  async function check() {
    const { opened, tab, saved, jobs } = model;
    if (opened) {
      await screen.findAllByText(opened.isSaved ? 'Saved ✓' : 'Save to Library');
      await see(opened.address, 1);
      await see('Still loading', 0);
    } else if (tab === 'Batch') {
      await screen.findAllByText(jobs ? new RegExp(`^${jobs} of ${jobs} done`) : 'The queue is empty');
    } else if (tab === 'Library') {
      await screen.findAllByText(saved ? new RegExp(`^${saved} pages?$`) : /^No saved pages yet/);
    }
  }

  try {
    await goTo('Library').then(check);
    for (let step = 1; step <= steps; step++) {
      const name = random.pick(Object.keys(actions));
      story.push(`${step}. ${name}`);
      await actions[name]().then(check);
    }
  } catch (error) {
    throw new Error(`${story.join('\n')}\n\n${error.stack}`);
  }
}
