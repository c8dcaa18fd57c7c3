/** A reason not to start that the operator can mend. It is shown as a sentence, without a stack. */
export class StartupProblem extends Error {}
