.cover {
  display: block;
  width: 100%;
  aspect-ratio: 1;
  border-radius: 14px;
  outline: 1px solid var(--artworkOutline);
  outline-offset: -1px;
  background: var(--containerHigh);
  object-fit: cover;
}

.product-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(130px, 1fr));
  gap: 18px 12px;
}

.product-grid h3 {
  margin-top: 8px;
}

.price {
  gap: 6px;
  margin-top: 4px;
  font-size: 13px;
  font-weight: 600;
}

.badge {
  padding: 2px 6px;
  border-radius: 6px;
  background: var(--containerHigh);
  color: var(--contentSecondary);
  font-size: 11px;
  font-weight: 700;
  line-height: 14px;
}

.badge[data-format='Hi-Res'] {
  background: var(--hiResContainer);
  color: var(--hiResContent);
}

.hero {
  display: grid;
  grid-template-columns: min(45%, 220px) 1fr;
  align-items: end;
  gap: 16px;
  margin-bottom: 8px;
}

.hero > div {
  display: grid;
  justify-items: start;
  gap: 6px;
}

.hero .cover {
  box-shadow: 0 8px 20px #00000033;
}

.hero h1,
.status h2 {
  font-size: 22px;
  line-height: 28px;
  letter-spacing: -0.4px;
}

.hero.artist {
  align-items: center;
}

.hero.artist .cover {
  border-radius: 50%;
}

.group {
  overflow: hidden;
  border: 1px solid var(--outlineVariant);
  border-radius: 14px;
  background: var(--containerDefault);
}

.group > .row {
  min-height: 56px;
  padding: 10px 14px;
  outline-offset: -2px;
}

.group > .row + .row {
  border-top: 1px solid var(--outlineVariant);
}

.group > a:is(:hover, :active) {
  background: var(--containerLow);
}

.group > a::after {
  content: '';
  width: 7px;
  height: 7px;
  margin-right: 4px;
  border: solid var(--contentSecondary);
  border-width: 2px 2px 0 0;
  rotate: 45deg;
}

.group .cover {
  width: 48px;
  border-radius: 8px;
}

.group li small {
  font-variant-numeric: tabular-nums;
}

.avatar {
  display: grid;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 50%;
  background: var(--accentContainer);
  color: var(--accentContent);
  font-size: 15px;
  font-weight: 700;
}

.figure {
  font-size: 28px;
  font-weight: 700;
  letter-spacing: -0.6px;
}

.banner {
  padding: 12px 14px;
  border-radius: 14px;
  background: var(--accentContainer);
  color: var(--accentContent);
  font-size: 13px;
  font-weight: 600;
}

.status {
  align-items: center;
  margin-block: auto;
  padding: 32px 16px;
  text-align: center;
}
