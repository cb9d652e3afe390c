.button {
  display: grid;
  flex: none;
  place-items: center;
  min-height: 44px;
  padding-inline: 20px;
  border: 0;
  border-radius: 999px;
  background: var(--accentSolid);
  color: var(--onAccentSolid);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
  transition: scale 120ms;
}

.button:active,
.chips a:active {
  scale: 0.97;
}

.button.large {
  min-height: 52px;
  font-size: 17px;
}

.button.tonal,
.badge.tonal {
  background: var(--accentContainer);
  color: var(--accentContent);
}

.button.destructive {
  background: var(--errorContainer);
  color: var(--errorContent);
}

.link {
  position: relative;
  color: var(--accentContent);
  font-weight: 600;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.chips a,
.account-link {
  position: relative;
  padding: 6px 14px;
  border: 1px solid var(--outlineVariant);
  border-radius: 999px;
  background: var(--containerDefault);
  font-size: 13px;
  font-weight: 600;
}

.account-link {
  gap: 8px;
  padding: 3px 3px 3px 14px;
}

.chips [aria-current='true'] {
  border-color: transparent;
  background: var(--accentSolid);
  color: var(--onAccentSolid);
}

/* Extends the touch target to 44 px. */
.chips a::before,
.link::before {
  content: '';
  position: absolute;
  inset: calc(50% - 22px) 0;
}

input {
  width: 100%;
  height: 48px;
  padding-inline: 14px;
  border: 1px solid var(--outline);
  border-radius: 14px;
  background: var(--containerDefault);
  color: inherit;
  font: inherit;
  font-size: 16px;
  appearance: none;
}

input::placeholder {
  color: var(--contentSecondary);
}

input[aria-invalid='true'] {
  border-color: var(--errorContent);
}

input[role='switch'] {
  flex: none;
  width: 50px;
  height: 30px;
  padding: 3px;
  border: 0;
  border-radius: 15px;
  background: var(--outline);
  cursor: pointer;
}

input[role='switch']::before {
  content: '';
  display: block;
  width: 24px;
  height: 24px;
  border-radius: 50%;
  background: white;
  transition: translate 120ms;
}

input[role='switch']:checked {
  background: var(--accentSolid);
}

input[role='switch']:checked::before {
  translate: 20px;
}

.field {
  display: grid;
  gap: 6px;
}

.field label {
  font-size: 13px;
  font-weight: 600;
}

.field-error {
  color: var(--errorContent);
}

.field-error:empty {
  display: none;
}
