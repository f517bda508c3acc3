/** A website that vibrates is a surprise, so the web app stays still. */
export function haptic(): void {}
