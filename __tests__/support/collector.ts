import scripts from '~/collector/dist/scripts.json';
import { collectedPageSchema } from '~/types/messages';
import { startEngine } from './engine';
import { startSite } from './site';

/** Gives a test file one engine and one loopback site, and runs the built collector on pages served there. */
export function setUpCollector() {
  let engine;
  let site;
  let pageNumber = 0;
  beforeAll(async () => ([engine, site] = await Promise.all([startEngine(), startSite()])));
  afterAll(() => Promise.all([engine.close(), site.close()]));

  return {
    /** Serves `html` in a fresh folder, with `routes` relative to it, and collects it. */
    async collect(html, routes = {}) {
      const folder = `/${++pageNumber}/`;
      for (const [path, route] of Object.entries({ '': html, ...routes })) site.routes[folder + path] = route;
      await engine.open(site.at(folder));
      const json = await engine.run(`${scripts.collector}; return JSON.stringify(await pageCollector.collect());`);
      return collectedPageSchema.parse(JSON.parse(json));
    },
    /** The address of a path relative to the page last collected. */
    at: (path = '') => new URL(path, site.at(`/${pageNumber}/`)).href,
    /** The same server's root under another host name. */
    elsewhere: (path = '/') => site.elsewhere(path),
    /** Runs a function body in the page last collected. */
    run: (body) => engine.run(body),
  };
}
