// Stands in for library code that the web app never calls.
export {};
