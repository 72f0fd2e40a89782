import { openFlightDatabase, SETTINGS_KEY } from '@windlayer/data-access';
import {
  createFlightRecord,
  createSample,
  createSession,
} from '@windlayer/domain';
import {
  createStandInServices,
  FixScript,
  playFix,
  SqlJsDriver,
} from '@windlayer/stand-ins';
import initSqlJs from 'sql.js';

/** 07:00:00 local time. */
export const START_TIME = new Date(2026, 5, 14, 7, 0, 0).getTime();
export const MINUTE_MS = 60_000;

/** Stand-ins for a phone past its first launch, with `settings` stored. */
export async function createPhone(settings = {}) {
  const phone = createStandInServices(
    new SqlJsDriver(await initSqlJs()),
    START_TIME,
  );
  await phone.settingsStorage.setItem(
    SETTINGS_KEY,
    JSON.stringify({ hasCompletedOnboarding: true, ...settings }),
  );
  return phone;
}

/** Returns a function that plays one fix per leg: { altitudeFt, headingDeg, speedMps, durationS = 10 }. */
export function createLegPlayer(phone) {
  const script = new FixScript(() => phone.clock.now());
  return (...legs) =>
    legs.forEach((leg) => playFix(phone, script.createFix(leg)));
}

/** Stores a stopped flight with one bin and track point per leg, through the repository. */
export async function seedFlight(phone, legs) {
  const { repository } = await openFlightDatabase(
    phone.sqlDriver,
    phone.clock.now(),
  );
  const session = createSession(phone.clock.now());
  repository.startFlight(session);
  const script = new FixScript(() => phone.clock.now());
  let summary = null;
  for (const leg of legs) {
    const fix = script.createFix(leg);
    phone.clock.setTime(fix.time);
    const record = createFlightRecord(createSample(fix, null, 1), summary);
    repository.saveRecord(record);
    summary = record.summary;
  }
  repository.saveSession({
    ...session,
    state: 'stopped',
    stoppedAt: phone.clock.now(),
  });
}

/** What a relaunch would find in the database: { session, bins, summary, points }. */
export async function readStoredFlight(phone) {
  const { repository, flight } = await openFlightDatabase(
    phone.sqlDriver,
    phone.clock.now(),
  );
  return {
    ...flight,
    points: repository.readTrackPoints(
      0,
      (flight.summary?.pointCount ?? 0) + 1,
    ),
  };
}

/** `count` legs that climb by 10 ft each from 1,000 ft. */
export function createClimb(count) {
  return Array.from({ length: count }, (_, index) => ({
    altitudeFt: 1000 + index * 10,
    headingDeg: 90,
    speedMps: 5,
  }));
}
