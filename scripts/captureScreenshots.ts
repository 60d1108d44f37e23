// Captures every screen, and fails if a route in app/ has no capture.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { CAPTURED_PATHS_FILE, SCREENSHOTS_DIRECTORY } from '../e2e/support/capture';

/** Returns each route's URL path, such as /chats/[chatId]. */
function listRoutes(): string[] {
  return fs
    .readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((filePath) => /^[^_+].*\.tsx$/.test(path.basename(filePath)))
    .map((filePath) => {
      const segments = filePath.replace(/\.tsx$/, '').split(path.sep);
      return `/${segments.filter((segment) => segment !== 'index' && !segment.startsWith('(')).join('/')}`;
    });
}

function findRoute(routes: string[], urlPath: string): string | undefined {
  if (routes.includes(urlPath)) return urlPath;
  return routes.find((route) =>
    new RegExp(`^${route.replace(/\[\w+\]/g, '[^/]+')}$`).test(urlPath),
  );
}

fs.rmSync(SCREENSHOTS_DIRECTORY, { recursive: true, force: true });
execFileSync('npx', ['playwright', 'test', '--project=screenshots'], { stdio: 'inherit' });

const routes = listRoutes();
const capturedPaths = fs.readFileSync(CAPTURED_PATHS_FILE, 'utf8').trim().split('\n');
const capturedRoutes = new Set(capturedPaths.map((urlPath) => findRoute(routes, urlPath)));
const missingRoutes = routes.filter((route) => !capturedRoutes.has(route));
if (missingRoutes.length > 0) {
  throw new Error(`routes without a capture in e2e/screenshots: ${missingRoutes.join(', ')}`);
}
console.log(`Captured ${routes.length} routes in ${SCREENSHOTS_DIRECTORY}/`);
