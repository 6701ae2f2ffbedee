// Every screen that neither a launch nor a ride needs. A browser loads them as one later script.
export { default as Account } from './AccountScreen';
export { default as Build } from './BuildScreen';
export { default as History } from './HistoryScreen';
export { default as Library } from './LibraryScreen';
export { default as Onboarding } from './OnboardingScreen';
export { default as Paywall } from './PaywallScreen';
export { default as Plan } from './PlanScreen';
export { default as Summary } from './SummaryScreen';
export { default as Workout } from './WorkoutScreen';
