-- Up Migration

-- How many more meetings are known to fit in the snapshot. At zero, the next save counts them.
ALTER TABLE projects ADD meeting_room integer NOT NULL DEFAULT 0;
