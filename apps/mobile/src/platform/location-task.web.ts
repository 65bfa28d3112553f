// A browser has no background task: its fixes reach the recording through `location.start`.
export {};
