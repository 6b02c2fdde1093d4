/** An installed app has its files already. */
export async function keepAppFiles() {}
