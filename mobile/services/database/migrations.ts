/** MIGRATIONS[n] upgrades user_version n to n + 1. Append to this list; never edit a released entry. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    install_id TEXT NOT NULL,
    onboarding_done INTEGER NOT NULL,
    appearance TEXT NOT NULL,
    are_choices_visible INTEGER NOT NULL,
    consented_provider_name TEXT
  );

  CREATE TABLE entitlement (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    is_pro INTEGER NOT NULL,
    plan TEXT,
    in_trial INTEGER NOT NULL,
    expires_at TEXT,
    checked_at TEXT NOT NULL
  );

  CREATE TABLE custom_scenarios (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL,
    category TEXT NOT NULL,
    difficulty INTEGER NOT NULL,
    persona_name TEXT NOT NULL,
    persona_brief TEXT NOT NULL,
    goal TEXT NOT NULL,
    pushback_notes TEXT,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  );

  -- scenario_id has no foreign key, because built-in scenarios are bundled JSON.
  CREATE TABLE attempts (
    sequence_number INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    scenario_id TEXT NOT NULL,
    mode TEXT NOT NULL,
    status TEXT NOT NULL,
    parent_attempt_id TEXT REFERENCES attempts (id) ON DELETE SET NULL,
    branch_from_turn_index INTEGER,
    parent_scores TEXT,
    started_at TEXT NOT NULL,
    ended_at TEXT,
    quota_counted_at TEXT,
    counts_toward_quota INTEGER GENERATED ALWAYS AS (quota_counted_at IS NOT NULL),
    draft TEXT NOT NULL DEFAULT ''
  );
  CREATE INDEX attempts_by_scenario ON attempts (scenario_id);
  CREATE INDEX attempts_by_scenario_and_status ON attempts (scenario_id, status);
  CREATE INDEX attempts_by_status ON attempts (status);
  CREATE INDEX attempts_by_parent ON attempts (parent_attempt_id);
  CREATE INDEX attempts_by_quota_counted_at ON attempts (quota_counted_at);

  CREATE TABLE turns (
    attempt_id TEXT NOT NULL REFERENCES attempts (id) ON DELETE CASCADE,
    turn_index INTEGER NOT NULL,
    speaker TEXT NOT NULL,
    text TEXT NOT NULL,
    phase TEXT NOT NULL,
    choice_tag TEXT,
    script_node_id TEXT,
    tactic TEXT,
    is_end INTEGER NOT NULL,
    created_at TEXT NOT NULL,
    PRIMARY KEY (attempt_id, turn_index)
  );

  CREATE TABLE debriefs (
    attempt_id TEXT PRIMARY KEY NOT NULL REFERENCES attempts (id) ON DELETE CASCADE,
    -- A copy of the attempt's scenario_id, so that a scenario's best score is one index lookup.
    scenario_id TEXT NOT NULL,
    overall INTEGER NOT NULL,
    phase_scores TEXT NOT NULL,
    people_pleasing INTEGER NOT NULL,
    clarity INTEGER NOT NULL,
    key_turn_index INTEGER NOT NULL,
    key_turn_direction TEXT NOT NULL,
    explanation TEXT NOT NULL,
    suggested_line TEXT NOT NULL,
    phase_notes TEXT NOT NULL,
    outcome TEXT,
    counterpart_conclusion TEXT,
    turn_reviews TEXT NOT NULL
  );
  CREATE INDEX debriefs_by_scenario ON debriefs (scenario_id, overall);

  -- Holds one row between a deletion and the VACUUM that follows it.
  CREATE TABLE vacuum_request (id INTEGER PRIMARY KEY CHECK (id = 1));
  `,
];
