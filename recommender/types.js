/**
 * Shapes that several recommender modules share. A shape that one function returns is documented
 * beside that function.
 *
 * @typedef {import('../services/api/schema').components['schemas']} Schemas
 * @typedef {Schemas['Catalogue']} Catalogue
 * @typedef {Schemas['Game']} Game
 * @typedef {Schemas['TierRule']} TierRule
 * @typedef {Schemas['Benchmark']} Benchmark
 * @typedef {Schemas['BenchmarkConditions']} BenchmarkConditions
 * @typedef {Catalogue['parts'][number]} Part
 * @typedef {Part['category']} PartCategory
 * @typedef {TierRule['tier']} Tier
 * @typedef {Benchmark['resolution']} Resolution
 */

/**
 * @typedef {object} BuildInput
 * @property {string[]} gameIds
 * @property {Resolution} resolution
 * @property {boolean} streaming
 * @property {2 | 4 | 8} storageTb
 * @property {string | null} caseId `null` means the curated case that gives the cheapest build.
 * @property {'auto' | Tier} tierChoice
 * @property {boolean} igpuMode
 */

/**
 * One part per category. `gpu` is `null` with integrated graphics.
 *
 * @typedef {Record<PartCategory, Part | null>} BuildParts
 */

/**
 * The parts that selection may choose from, cheapest first. `gpu` is `[null]` with integrated
 * graphics.
 *
 * @typedef {Record<Exclude<PartCategory, 'case'>, (Part | null)[]>} Candidates
 */

/**
 * @typedef {object} Prediction
 * @property {string} gameId
 * @property {number | null} fps `null` without benchmark data.
 * @property {Benchmark['estimationMethod'] | null} estimationMethod
 * @property {BenchmarkConditions | null} conditions
 * @property {number | null} frameCapFps Set only when `fps` equals the game's cap.
 */

/**
 * A rule that a part fails. `required` and `available` depend on `code`:
 *
 * | code                    | required                | available                 |
 * | ----------------------- | ----------------------- | ------------------------- |
 * | gpu_length              | GPU length in mm        | case limit in mm          |
 * | gpu_slots               | GPU slot width          | case limit in slots       |
 * | cooler_height           | cooler height in mm     | case limit in mm          |
 * | motherboard_form_factor | motherboard form factor | case's form factors       |
 * | motherboard_socket      | CPU socket              | motherboard socket        |
 * | cooler_socket           | CPU socket              | cooler's sockets          |
 * | memory_type             | motherboard memory type | RAM memory type           |
 * | psu_form_factor         | PSU form factor         | case's PSU form factors   |
 * | psu_length              | PSU length in mm        | case limit in mm          |
 * | psu_watts               | watts with headroom     | PSU watts                 |
 * | psu_8pin                | GPU's 8-pin connectors  | PSU's 8-pin connectors    |
 * | psu_16pin               | GPU's 16-pin connectors | PSU's 16-pin connectors   |
 *
 * @typedef {object} Violation
 * @property {string} code
 * @property {number | string} required
 * @property {number | string | string[]} available
 */

/**
 * Why no build exists: a Violation with the id of the closest candidate, or a gap in the catalogue.
 *
 * @typedef {(Violation & {partId: string})
 *   | {code: 'no_candidate', category: PartCategory}
 *   | {code: 'case_unavailable' | 'no_case_fits'}} FailureReason
 */

export {};
