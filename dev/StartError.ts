/** Something that the developer has to mend. Its message is one sentence that says what to do, and is printed with no stack. */
export default class StartError extends Error {}
