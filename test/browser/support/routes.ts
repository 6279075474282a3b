import type { Locator, Page } from '@playwright/test';

import { STACK_PATHS, TAB_PATHS } from '../../../src/app/routePaths';
import type { Council } from '../../server/client';
import { expect, seedCouncil, test as base } from '../fixtures';
import { at, openAs } from './planning';

const ROUTE_PATHS = { ...STACK_PATHS, ...TAB_PATHS };

export type RouteName = keyof typeof ROUTE_PATHS;
export const ROUTE_NAMES = Object.keys(ROUTE_PATHS) as RouteName[];

/** The level 1 heading of each route. A route without an entry fails every test that opens it. */
const ROUTE_HEADINGS: Record<RouteName, { en: string; fr: string }> = {
  Welcome: { en: 'Quorate', fr: 'Quorate' },
  CreateProject: { en: 'Create a project', fr: 'Créer un projet' },
  Join: { en: 'Join a project', fr: 'Rejoindre un projet' },
  PickName: { en: 'Who are you?', fr: 'Qui êtes-vous ?' },
  PickCommissions: { en: 'Your commissions', fr: 'Vos commissions' },
  ProjectSetup: { en: 'Set up Valmont', fr: 'Configurer Valmont' },
  PasteRoster: { en: 'Paste a list', fr: 'Coller une liste' },
  ShareCode: { en: 'Invite your members', fr: 'Invitez vos membres' },
  MeetingEditor: { en: 'Edit meeting', fr: 'Modifier la réunion' },
  MeetingDetail: { en: 'Meeting', fr: 'Réunion' },
  Conflicts: { en: 'Conflicts', fr: 'Conflits' },
  Absences: { en: "I'm unavailable", fr: 'Mes indisponibilités' },
  AbsenceEditor: { en: 'Change an absence', fr: 'Modifier une absence' },
  CalendarFeed: { en: 'Add to my calendar', fr: 'Ajouter à mon calendrier' },
  CommissionDetail: { en: 'Finances', fr: 'Finances' },
  CommissionSeats: { en: 'Finances', fr: 'Finances' },
  PollEditor: { en: 'Edit poll', fr: 'Modifier le sondage' },
  PollDetail: { en: 'Poll', fr: 'Sondage' },
  Agenda: { en: 'Hello, Lea', fr: 'Bonjour, Lea' },
  Commissions: { en: 'Commissions', fr: 'Commissions' },
  Polls: { en: 'Polls', fr: 'Sondages' },
  Settings: { en: 'Settings', fr: 'Réglages' },
};

interface SampleProject {
  council: Council;
  /** The value of each `:parameter` in the route paths. */
  routeParameters: Record<string, string>;
}

/** Seeds a project that has content on every screen: a conflict, a date poll and an absence. */
async function seedSampleProject(serverUrl: string): Promise<SampleProject> {
  const council = await seedCouncil(serverUrl, {
    name: 'Valmont',
    commissions: {
      Finances: ['Lea', 'Marc'],
      'Intercommunalité et développement': ['Lea', 'Marie-Bernadette'],
    },
  });
  const meeting = await council.creator.schedule({
    title: 'Présentation du rapport annuel sur la qualité du service',
    commissions: ['Finances'],
    location: 'Salle des délibérations',
    ...at('18:00', '19:30'),
  });
  await council.creator.schedule({
    commissions: ['Intercommunalité et développement'],
    ...at('19:00', '20:00'),
  });
  const poll = await council.creator.openPoll({
    question: 'Quel jour pour visiter le chantier ?',
    options: [at('18:00', '19:00'), at('18:00', '19:00', '01-13')],
  });
  const absence = await council.creator.addAbsence(at('08:00', '12:00', '01-14'));

  const routeParameters = {
    absenceId: absence.id,
    code: '',
    commissionId: council.commissionId('Finances'),
    meetingId: meeting.id,
    pollId: poll.id,
  };
  return { council, routeParameters };
}

class RouteNavigator {
  constructor(
    private readonly page: Page,
    private readonly project: SampleProject,
    private readonly language: 'en' | 'fr'
  ) {}

  getHeading(routeName: RouteName): Locator {
    const name = ROUTE_HEADINGS[routeName][this.language];
    return this.page.getByRole('heading', { name, level: 1, exact: true });
  }

  /** Loads the route by its URL, as the project's creator, and waits for its content. */
  async openRoute(routeName: RouteName): Promise<void> {
    const { council, routeParameters } = this.project;
    if (routeName === 'PickName') {
      // Only a device that has not claimed a name can open this route.
      await this.page.goto('/health');
      await this.page.evaluate(() => localStorage.clear());
      await this.page.goto(`/join/${council.code}`);
    } else {
      const path = ROUTE_PATHS[routeName].replace(/:(\w+)\??/g, (_, key) => routeParameters[key]!);
      await openAs(this.page, council.creator, `/${path}`);
    }
    await expect(this.getHeading(routeName)).toBeVisible();
    await expect(this.page.getByRole('progressbar')).toHaveCount(0);
  }

  /** Opens each route and runs `check` on it, in a test step named after the route. */
  async checkRoutes(
    routeNames: RouteName[],
    check: (routeName: RouteName) => Promise<void>
  ): Promise<void> {
    base.slow();
    for (const routeName of routeNames) {
      await base.step(routeName, async () => {
        await this.openRoute(routeName);
        await check(routeName);
      });
    }
  }
}

export const test = base.extend<{ project: SampleProject; routes: RouteNavigator }>({
  project: async ({ server }, provide) => provide(await seedSampleProject(server.url)),
  routes: ({ page, project, locale }, provide) =>
    provide(new RouteNavigator(page, project, locale?.startsWith('fr') ? 'fr' : 'en')),
});
