// Hermes's DateTimeFormat rejects some time zones, and the offset format that @date-fns/tz reads.
// The phone's entry point imports this module first.
import "@formatjs/intl-datetimeformat/polyfill-force.js";
import "@formatjs/intl-datetimeformat/locale-data/en.js";
import "@formatjs/intl-datetimeformat/add-all-tz.js";
