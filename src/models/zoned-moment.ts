// The package's root module has five centuries of zone data, which is over a tenth of the bundle.
// This build has the five years on either side of its release, so keep the package up to date.
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

export { moment };
