const OFFLINE = 'Offline — library still available.';

async function setOffline({ app, site, model }, isOffline) {
  site.setDown(isOffline);
  await app.setOffline(isOffline);
  model.isOffline = isOffline;
}

export const actions = {
  'switch tabs': {
    weight: 16,
    run: ({ user, random }) => user.goTo(random.pick(['Extract', 'Batch', 'Library', 'Library', 'Settings'])),
  },
  'go offline': { weight: 3, when: (model) => !model.isOffline, run: (walk) => setOffline(walk, true) },
  'go online': { weight: 15, when: (model) => model.isOffline, run: (walk) => setOffline(walk, false) },
  'kill the host': { weight: 1, run: ({ app, user }) => user.startAnew(app.restartHost) },
};

export function check({ lines, dialogs }, { tab, opened, isOffline }) {
  expect(dialogs).toEqual([]);
  if (opened) return;
  expect(lines[0]).toBe(tab === 'Extract' ? 'Page Extractor' : tab);
  if (tab === 'Extract' || tab === 'Batch') expect(lines.includes(OFFLINE)).toBe(isOffline);
}
