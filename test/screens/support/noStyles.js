// Replaces the import of global.css, which only Metro can load. setup.ts registers its rules.
