// Titles now sort by their numbers' values, and domains are kept in their own letters. The upgrade enters each item again.
export default `DELETE FROM library;`;
