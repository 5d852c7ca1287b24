const password = 'lakeshore demo';

/** Ordinary accounts that the demo seed creates. They go through the real sign-in page. */
export const DEMO_LOGINS = {
  admin: { name: 'Dana Price', email: 'admin@example.com', password },
  fleet: { name: 'Marcus Webb', email: 'fleet@example.com', password },
  driver: { name: 'Ana Ruiz', email: 'driver@example.com', password },
};
