import { sql } from 'drizzle-orm';
import {
  boolean,
  customType,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  real,
  smallint,
  text,
} from 'drizzle-orm/pg-core';

/** Places up to this id are in the trigram index, which is slow to build and to query for all. */
export const MAX_TRIGRAM_PLACE_ID = 40_000;

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

// `importPlaces` replaces `adminAreas`, `places` and `placeNames` together from server/data. Ids
// change with each build of those files, so no other table may store one.

export const adminAreas = pgTable('admin_areas', {
  id: integer().primaryKey(),
  /** A county or another second-level division. */
  district: text(),
  /** A state or another first-level division. */
  region: text(),
  country: text().notNull(),
  countryCode: text().notNull(),
  /** The folded words and abbreviations that can follow a place name, as in "Paris, TX". */
  searchWords: tsvector().notNull(),
});

export const places = pgTable(
  'places',
  {
    /** The rank by `importance`, starting at 1. */
    id: integer().primaryKey(),
    name: text().notNull(),
    adminAreaId: integer().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    timezone: text().notNull(),
    /** 0 if unknown. */
    population: integer().notNull(),
    /** Logarithmic in population and name count: about 3 for a village and 9 for a world city. */
    importance: real().notNull(),
    /** log2 of the name count relative to towns of the same country and size: 0 is typical. */
    notability: real().notNull(),
    /** A part of a city, or a town in the built-up area of a much larger one. */
    isSuburb: boolean().notNull(),
    elevationM: smallint().notNull(),
    /** The elevation range of the land within 20 km. */
    reliefM: smallint().notNull(),
    // Each distance is null beyond 50 km.
    coastDistanceKm: smallint(),
    lakeDistanceKm: smallint(),
    desertDistanceKm: smallint(),
  },
  (table) => [index('places_position_index').using('gist', sql`point(${table.lng}, ${table.lat})`)],
);

/** An `area` name is the name of a region or country, and points at its most important places. */
export const placeNameKind = pgEnum('place_name_kind', ['primary', 'alternate', 'area']);

export const placeNames = pgTable(
  'place_names',
  {
    /** Folded by `foldText`. */
    name: text().notNull(),
    placeId: integer().notNull(),
    kind: placeNameKind().notNull(),
  },
  (table) => [
    index('place_names_prefix_index').on(table.name.op('text_pattern_ops')),
    index('place_names_trigram_index')
      .using('gin', table.name.op('gin_trgm_ops'))
      .where(sql.raw(`kind = 'primary' and place_id <= ${MAX_TRIGRAM_PLACE_ID}`)),
  ],
);

export const dataImports = pgTable('data_imports', {
  name: text().primaryKey(),
  checksum: text().notNull(),
});

export type AdminAreaRow = typeof adminAreas.$inferSelect;
export type PlaceRow = typeof places.$inferSelect;
export type PlaceNameRow = typeof placeNames.$inferSelect;
