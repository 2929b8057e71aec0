import { REQUIRED_VALIDITY_DAY_COUNT, type TravellerReadiness } from '@qafila/domain';

import { queryRows, type DatabaseClient } from '../../db/query';
import { TRAVELLER_COLUMNS, TRAVELLER_ORDER } from '../travellers/queries';

/** Returns the party of `accountHolderId`, or every party when it is null. */
export function listReadiness(
  client: DatabaseClient,
  tourId: string,
  accountHolderId: string | null,
): Promise<TravellerReadiness[]> {
  return queryRows(
    client,
    `SELECT ${TRAVELLER_COLUMNS},
       json_build_object('passport', passport.status, 'id_card', id_card.status) AS "documentStatuses",
       json_build_object(
         'passport', (passport.expiry_date < tours.end_date + $3::integer) IS TRUE,
         'id_card', (id_card.expiry_date < tours.end_date + $3::integer) IS TRUE
       ) AS "isDocumentExpiring",
       ('visa' = ANY(shared.kinds)) IS TRUE AS "hasVisa",
       ('ticket' = ANY(shared.kinds)) IS TRUE AS "hasTicket"
     FROM tour_travellers
     JOIN tours ON tours.id = tour_travellers.tour_id
     LEFT JOIN identity_documents passport ON passport.traveller_id = tour_travellers.id AND passport.type = 'passport'
     LEFT JOIN identity_documents id_card ON id_card.traveller_id = tour_travellers.id AND id_card.type = 'id_card'
     CROSS JOIN LATERAL (
       SELECT array_agg(kind) AS kinds FROM shared_files
       WHERE shared_files.tour_id = $1 AND (traveller_id IS NULL OR traveller_id = tour_travellers.id)
     ) shared
     WHERE tours.id = $1 AND ($2::uuid IS NULL OR user_id = $2)
     ORDER BY ${TRAVELLER_ORDER}`,
    [tourId, accountHolderId, REQUIRED_VALIDITY_DAY_COUNT],
  );
}
