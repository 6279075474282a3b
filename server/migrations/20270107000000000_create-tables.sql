-- Up Migration

-- Every key holds project_id, so no id can point into another project.
--
-- Without fresh statistics the planner takes any index on project_id as good enough to find one
-- row, and reads the whole project each time. So a secondary index either leads with another
-- column, or has an IS NOT NULL condition that only the queries it is meant for imply.

CREATE TABLE projects (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  code text NOT NULL UNIQUE,
  creator_member_id uuid NOT NULL,
  revision integer NOT NULL,
  stamp uuid NOT NULL,
  roster_stamp uuid NOT NULL,
  -- Lower bound on the meetings that still fit in the snapshot. At 0, the next save recounts them.
  free_meeting_capacity integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  deleted_at timestamptz
);
CREATE INDEX ON projects (deleted_at) WHERE deleted_at IS NOT NULL;

CREATE TABLE members (
  project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
  id uuid NOT NULL,
  first_name text NOT NULL,
  deleted boolean NOT NULL DEFAULT false,
  position bigint GENERATED ALWAYS AS IDENTITY,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (project_id, id)
);

ALTER TABLE projects
  ADD FOREIGN KEY (id, creator_member_id) REFERENCES members DEFERRABLE INITIALLY DEFERRED;

CREATE TABLE commissions (
  project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
  id uuid NOT NULL,
  name text NOT NULL,
  colour text NOT NULL,
  deleted boolean NOT NULL DEFAULT false,
  position bigint GENERATED ALWAYS AS IDENTITY,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (project_id, id)
);

CREATE TABLE memberships (
  project_id uuid NOT NULL,
  member_id uuid NOT NULL,
  commission_id uuid NOT NULL,
  PRIMARY KEY (project_id, member_id, commission_id),
  FOREIGN KEY (project_id, member_id) REFERENCES members ON DELETE CASCADE,
  FOREIGN KEY (project_id, commission_id) REFERENCES commissions ON DELETE CASCADE
);

CREATE TABLE devices (
  project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
  id uuid NOT NULL,
  token_hash text NOT NULL UNIQUE,
  installation_id uuid NOT NULL,
  platform text NOT NULL,
  member_id uuid,
  claimed_at timestamptz NOT NULL,
  name_taken boolean NOT NULL,
  end_reason text,
  notifications_on boolean NOT NULL,
  feed_hash text UNIQUE,
  last_seen timestamptz NOT NULL,
  PRIMARY KEY (project_id, id),
  FOREIGN KEY (project_id, member_id) REFERENCES members ON DELETE CASCADE
);
CREATE UNIQUE INDEX ON devices (project_id, member_id) WHERE member_id IS NOT NULL;

CREATE TABLE meetings (
  project_id uuid NOT NULL,
  id uuid NOT NULL,
  title text NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL CHECK (ends_at > starts_at),
  timezone text NOT NULL,
  location text,
  notes text,
  status text NOT NULL CHECK (status IN ('scheduled', 'cancelled')),
  series_id uuid,
  created_by_member_id uuid NOT NULL,
  updated_at timestamptz NOT NULL,
  version integer NOT NULL,
  PRIMARY KEY (id, project_id),
  FOREIGN KEY (project_id, created_by_member_id) REFERENCES members ON DELETE CASCADE
);
CREATE INDEX ON meetings (project_id, starts_at, ends_at) WHERE starts_at IS NOT NULL;
CREATE INDEX ON meetings (series_id) WHERE series_id IS NOT NULL;
CREATE INDEX ON meetings (created_by_member_id);

CREATE TABLE meeting_commissions (
  project_id uuid NOT NULL,
  meeting_id uuid NOT NULL,
  commission_id uuid NOT NULL,
  position smallint NOT NULL,
  PRIMARY KEY (meeting_id, project_id, commission_id),
  FOREIGN KEY (meeting_id, project_id) REFERENCES meetings ON DELETE CASCADE,
  FOREIGN KEY (project_id, commission_id) REFERENCES commissions ON DELETE CASCADE
);
CREATE INDEX ON meeting_commissions (commission_id);

CREATE TABLE absences (
  project_id uuid NOT NULL,
  id uuid NOT NULL,
  member_id uuid NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL CHECK (ends_at > starts_at),
  PRIMARY KEY (id, project_id),
  FOREIGN KEY (project_id, member_id) REFERENCES members ON DELETE CASCADE
);
CREATE INDEX ON absences (project_id, ends_at) WHERE ends_at IS NOT NULL;
CREATE INDEX ON absences (member_id, ends_at);

CREATE TABLE polls (
  project_id uuid NOT NULL,
  id uuid NOT NULL,
  author_member_id uuid NOT NULL,
  question text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('text', 'date')),
  multi_choice boolean NOT NULL,
  target_all boolean NOT NULL,
  closes_at timestamptz,
  status text NOT NULL CHECK (status IN ('open', 'closed')),
  position bigint GENERATED ALWAYS AS IDENTITY,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (project_id, id),
  FOREIGN KEY (project_id, author_member_id) REFERENCES members ON DELETE CASCADE
);
CREATE INDEX ON polls (closes_at) WHERE status = 'open';

CREATE TABLE poll_targets (
  project_id uuid NOT NULL,
  poll_id uuid NOT NULL,
  commission_id uuid NOT NULL,
  position smallint NOT NULL,
  PRIMARY KEY (project_id, poll_id, commission_id),
  FOREIGN KEY (project_id, poll_id) REFERENCES polls ON DELETE CASCADE,
  FOREIGN KEY (project_id, commission_id) REFERENCES commissions ON DELETE CASCADE
);

CREATE TABLE poll_options (
  project_id uuid NOT NULL,
  poll_id uuid NOT NULL,
  id uuid NOT NULL,
  label text,
  slot_start timestamptz,
  slot_end timestamptz,
  position smallint NOT NULL,
  PRIMARY KEY (project_id, poll_id, id),
  FOREIGN KEY (project_id, poll_id) REFERENCES polls ON DELETE CASCADE
);

CREATE TABLE poll_votes (
  project_id uuid NOT NULL,
  poll_id uuid NOT NULL,
  option_id uuid NOT NULL,
  member_id uuid NOT NULL,
  voted_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (project_id, poll_id, option_id, member_id),
  FOREIGN KEY (project_id, poll_id, option_id) REFERENCES poll_options ON DELETE CASCADE,
  FOREIGN KEY (project_id, member_id) REFERENCES members ON DELETE CASCADE
);
CREATE INDEX ON poll_votes (member_id);

-- A row with no sent_at is waiting for due_at.
CREATE TABLE notifications (
  project_id uuid NOT NULL,
  id uuid NOT NULL,
  member_id uuid NOT NULL,
  type text NOT NULL,
  ref_id uuid NOT NULL,
  title text NOT NULL,
  at timestamptz,
  count integer NOT NULL,
  position bigint GENERATED ALWAYS AS IDENTITY,
  due_at timestamptz NOT NULL,
  sent_at timestamptz,
  PRIMARY KEY (id, project_id),
  FOREIGN KEY (project_id, member_id) REFERENCES members ON DELETE CASCADE
);
CREATE INDEX ON notifications (member_id, sent_at);
CREATE INDEX ON notifications (ref_id, sent_at);
CREATE INDEX ON notifications (sent_at, due_at);

-- Wrong codes and new projects, counted by a hash of the device or the address.
CREATE TABLE tallies (
  key text PRIMARY KEY,
  count integer NOT NULL,
  expires_at timestamptz NOT NULL
);
