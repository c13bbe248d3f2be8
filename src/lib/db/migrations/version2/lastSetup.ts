import type { SqlConnection } from '../../connection';

/**
 * Version 1 stored one radius for both kinds of centre, with a default of 50 m. A radius of at least 9 boat lengths
 * holds a wind shift, and becomes the radius around the boat. A smaller one is safe only around the anchor. The old
 * default was not the user's choice, and is discarded with the bearing.
 */
export function upgradeLastSetup(connection: SqlConnection): Promise<void> {
  return connection.runScript(`
    UPDATE AppValue
    SET json = json_set(
      json_remove(json, '$.radiusM', '$.bearingDeg'),
      CASE
        WHEN json_extract(json, '$.radiusM') >= 9 * coalesce((SELECT boatLengthM FROM Settings), 10) THEN '$.boatRadiusM'
        ELSE '$.anchorRadiusM'
      END,
      nullif(json_extract(json, '$.radiusM'), 50)
    )
    WHERE key = 'lastSetup' AND json_valid(json);
  `);
}
