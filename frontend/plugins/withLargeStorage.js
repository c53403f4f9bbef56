const { withGradleProperties } = require("expo/config-plugins");

const KEY = "AsyncStorage_db_size_in_MB";
/** A ceiling, not a reservation: 3 KB for each of the 330,000 records in ten ten-year journals. */
const MEGABYTES = 1024;

/**
 * Android stops AsyncStorage at 6 MB. A long journal's cache is larger, and would leave the queue no room.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withLargeStorage(config) {
  return withGradleProperties(config, (project) => {
    project.modResults = [
      ...project.modResults.filter((item) => item.key !== KEY),
      { type: "property", key: KEY, value: String(MEGABYTES) },
    ];
    return project;
  });
};
